export const CARD_ICONS = {
  immigration: 'id-card',
  checkIn: 'bed',
  stayDestination: 'car',
  placeDestination: 'car',
  airportDestination: 'car',
  allergy: 'restaurant',
};
