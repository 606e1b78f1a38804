import { z } from 'zod';

import { text } from './fields.js';

/** What a guest can say with a tap, by department. The words are under `messages.phrases`. */
export const PHRASES = {
  front: ['towels', 'water', 'clean', 'broken', 'comeOver', 'lateCheckOut', 'transfer', 'doctor'],
  kitchen: ['whatIsSafe', 'talkAllergy', 'notSpicy', 'whereIsOrder', 'wrongOrder', 'collectPlates'],
  spa: ['freeToday', 'changeTime', 'runningLate', 'pregnant'],
  activities: ['whereToMeet', 'whatToBring', 'forChildren', 'changeTime', 'runningLate'],
  housekeeping: ['towels', 'water', 'clean', 'broken', 'comeOver'],
};

/** Offered in every thread, so that a question from staff can be answered. */
export const ANSWERS = ['yes', 'no', 'thanks', 'notUnderstood'];

/** Asked from a dish, which it names as the resort does. */
export const DISH_PHRASE = 'dishSafe';

export const phraseSchema = z.union([
  z.object({ code: z.enum([...Object.values(PHRASES).flat(), ...ANSWERS]) }),
  z.object({ code: z.literal(DISH_PHRASE), dish: text(250) }),
]);
