/** Records the HTML of each print job in `printJobs`, and each `{ fileName, html }` in `sharedPdfs`. */
export function createFakePrinter() {
  const printJobs = [];
  const sharedPdfs = [];

  return {
    printJobs,
    sharedPdfs,
    async printHtml(html) {
      printJobs.push(html);
    },
    async sharePdf(pdf) {
      sharedPdfs.push(pdf);
    },
  };
}
