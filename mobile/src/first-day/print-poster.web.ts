export const PRINT_LABEL = 'Print';

/** On paper, a page that holds only the poster takes the app's place. */
export async function printPoster(svg: string): Promise<void> {
  const page = Object.assign(document.createElement('div'), {
    className: 'fixed inset-0 hidden print:block print:[&~*]:!hidden',
    innerHTML: svg,
  });
  document.body.prepend(page);
  window.addEventListener('afterprint', () => page.remove(), { once: true });
  window.print();
}
