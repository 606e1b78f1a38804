import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLive } from '../../stores/connection';
import { useStaffAlerts } from '../../stores/staffAlerts';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';

// Long enough for the socket to open when the app does.
const CONNECTING_MS = 2000;

function useHasLasted(isSo, ms) {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    if (!isSo) return undefined;
    const timer = setTimeout(setLasted, ms, true);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [isSo, ms]);
  return hasLasted;
}

function Warning({ name, icon }) {
  const { t } = useTranslation();
  return (
    <Notice
      role="alert"
      tone="alert"
      icon={icon}
      title={t(`shell.alerts.${name}.title`)}
      message={t(`shell.alerts.${name}.message`)}
    />
  );
}

/** The ways in which work could now pass unnoticed, ready to draw, or null. */
export function useStaffWarnings(behind) {
  const isBehind = useStaffAlerts((alerts) => alerts.isBehind) || Boolean(behind);
  const isSoundBlocked = useStaffAlerts((alerts) => alerts.isSoundBlocked);
  const isNotLive = useHasLasted(!useLive() || isBehind, CONNECTING_MS);
  if (!isNotLive && !isSoundBlocked) return null;

  return (
    <>
      {isNotLive && <Warning name="notLive" icon="wifi-off" />}
      {isSoundBlocked && (
        // Any touch of the page unblocks the sound, so the button needs no handler of its own.
        <Touchable>
          <Warning name="soundBlocked" icon="volume-off" />
        </Touchable>
      )}
    </>
  );
}
