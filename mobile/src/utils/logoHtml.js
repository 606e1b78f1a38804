import { escapeHtml } from './escapeHtml';
import { photoAddress } from './photoAddress';

/** The resort's logo for a printed page, or nothing. */
export function logoHtml({ logoPhotoId }, heightMm) {
  if (!logoPhotoId) return '';
  const style = `display: block; width: 70%; height: ${heightMm}mm; margin: 0 auto 1.5mm; object-fit: contain`;
  return `<img alt="" src="${escapeHtml(photoAddress(logoPhotoId, 480))}" style="${style}">`;
}
