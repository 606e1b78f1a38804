import { orOriginal } from '@concierge/rules/translations';
import { useCallback } from 'react';
import { create } from 'zustand';

const inResortWords = (text) => text;

const useGlossary = create(() => ({ translate: inResortWords }));

/** Takes `[original, translation]` pairs, or nothing for a reader of the resort's own wording. */
export function translatorOf(pairs) {
  const texts = new Map(pairs);
  const whole = (text) => orOriginal(texts.get(text), text);
  // An order tells a dish from its namesake by its section: "Latte (Iced)".
  const inParts = (text) =>
    text?.replace(/^(.+) \((.+)\)$/, (all, name, section) => `${whole(name)} (${whole(section)})`);
  const translate = (text, id) =>
    orOriginal(texts.get(text) ?? texts.get(`${id} ${text}`), inParts(text));
  return texts.size > 0 ? translate : inResortWords;
}

export const setGlossary = (pairs) => useGlossary.setState({ translate: translatorOf(pairs) });

/** Gives `resortText`, and draws again when the translations change. */
export const useResortText = () => useGlossary((glossary) => glossary.translate);

/**
 * A name or text that the resort wrote, in a guest's language. Staff get it as it is.
 * Its record's `id` decides between translations of the same words.
 */
export const resortText = (text, id) => useGlossary.getState().translate(text, id);

/** A query's `select`, made of `translate(data, resortText)`. */
export function useTranslating(translate) {
  const resortText = useResortText();
  return useCallback((data) => translate(data, resortText), [translate, resortText]);
}
