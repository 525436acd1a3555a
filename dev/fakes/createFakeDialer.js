/** Records calls in `dialedNumbers`. `calling` is `unavailable`, `failing` or undefined. */
export function createFakeDialer({ calling }) {
  const dialedNumbers = [];

  return {
    dialedNumbers,
    canCall: async () => calling !== 'unavailable',
    async openDialer(phone) {
      if (calling) throw new Error(`Unable to open URL: tel:${phone}`);
      dialedNumbers.push(phone);
    },
  };
}
