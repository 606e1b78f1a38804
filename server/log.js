import pino from 'pino';

// An error's other properties can quote what was sent or stored, so they stay out of the log.
const describeError = ({ name, code, stack }) => ({ name, code, stack });

export const createLog = (level, destination) =>
  pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError },
    },
    destination,
  );
