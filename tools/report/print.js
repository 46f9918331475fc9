/** Prints HTML on a Playwright page as Android's web view does: on the paper given, with no margin. */
export async function printPdf(page, html, paper) {
  await page.setContent(html);
  return page.pdf({width: `${paper.width / 72}in`, height: `${paper.height / 72}in`});
}
