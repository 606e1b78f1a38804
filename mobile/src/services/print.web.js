let frame;

/** Prints from a hidden frame, since expo-print on the web prints the app's own page. */
export function printHtml(html) {
  frame?.remove();
  frame = document.createElement('iframe');
  frame.hidden = true;
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.srcdoc = html;

  return new Promise((resolve) => {
    frame.onload = (event) => resolve(event.target.contentWindow.print());
    document.body.append(frame);
  });
}
