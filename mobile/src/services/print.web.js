const LONGEST_WAIT_FOR_PICTURES_MS = 3_000;

const ONLY_THE_PAPER = `
  @page { margin: 10mm }
  @media screen { #paper { display: none } }
  @media print {
    html, body { height: auto; overflow: visible; background: none }
    body::before, body > :not(#paper) { display: none !important }
  }`;

/**
 * Prints the page itself, with `html` in the app's place. Phones' browsers print the page even when
 * a frame is asked to, and so does expo-print.
 */
export async function printHtml(html) {
  document.getElementById('paper')?.remove();
  const paper = Object.assign(document.createElement('div'), { id: 'paper' });
  paper.append(Object.assign(document.createElement('style'), { textContent: ONLY_THE_PAPER }));
  // A shadow root keeps the document's styles and the app's apart.
  const { documentElement } = new DOMParser().parseFromString(html, 'text/html');
  paper.attachShadow({ mode: 'open' }).append(documentElement);
  document.body.append(paper);
  // The page is printed as it stands, with or without a picture that is still on its way.
  await Promise.race([
    Promise.allSettled([...documentElement.querySelectorAll('img')].map((image) => image.decode())),
    new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_FOR_PICTURES_MS)),
  ]);
  window.print();

  // Not at `afterprint`: Android draws the page again whenever the printer or paper size is changed.
  for (const comingBack of ['pointerdown', 'keydown'])
    document.addEventListener(comingBack, () => paper.remove(), { once: true, capture: true });
}
