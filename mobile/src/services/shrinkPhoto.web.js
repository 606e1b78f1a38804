/**
 * Draws straight at the final size. Expo's manipulator first fills a canvas as large as the photo,
 * and older WebKit caps one at 16.7 megapixels, where an iPhone's photo has 24.
 */
export async function shrinkPhoto({ uri }, { longestSide, format, compress }) {
  const image = new Image();
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: uri }));

  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  const context = canvas.getContext('2d');
  if (format === 'jpeg') {
    // JPEG has no transparency, and would turn it black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  URL.revokeObjectURL(uri);

  const blob = await new Promise((resolve) => canvas.toBlob(resolve, `image/${format}`, compress));
  return URL.createObjectURL(blob);
}
