/** In display order. */
export const FAMILY_NAMES = {
  pourover: 'Pour over',
  immersion: 'Immersion',
  espresso: 'Espresso',
  stovetop: 'Stovetop',
  coldbrew: 'Cold brew',
  ceremony: 'Ceremony',
};

export const FAMILIES = Object.keys(FAMILY_NAMES);
