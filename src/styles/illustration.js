export const illustration = {
  backCard: '#DCD2B2',
  textLine: 'rgba(20,19,26,0.14)',
  cardShadow: '0 10px 28px rgba(0,0,0,0.5)',
};
