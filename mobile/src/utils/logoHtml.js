import { escapeHtml } from './escapeHtml';
import { photoAddress } from './photoAddress';

/** The resort's logo for a printed page, or nothing. */
export function logoHtml({ logoId }, heightMm) {
  if (!logoId) return '';
  const style = `display: block; width: 70%; height: ${heightMm}mm; margin: 0 auto 1.5mm; object-fit: contain`;
  return `<img alt="" src="${escapeHtml(photoAddress(logoId, 480))}" style="${style}">`;
}
