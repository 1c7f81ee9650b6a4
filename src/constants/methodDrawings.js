import AeropressDrawing from '../../assets/methods/aeropress.svg';
import ArabicQahwaDrawing from '../../assets/methods/arabic-qahwa.svg';
import ChemexDrawing from '../../assets/methods/chemex.svg';
import CleverDripperDrawing from '../../assets/methods/clever-dripper.svg';
import ColdBrewDrawing from '../../assets/methods/cold-brew.svg';
import CuppingDrawing from '../../assets/methods/cupping.svg';
import EspressoDrawing from '../../assets/methods/espresso.svg';
import EthiopianJebenaBunaDrawing from '../../assets/methods/ethiopian-jebena-buna.svg';
import FrenchPressDrawing from '../../assets/methods/french-press.svg';
import JapaneseIcedDrawing from '../../assets/methods/japanese-iced.svg';
import KalitaWaveDrawing from '../../assets/methods/kalita-wave.svg';
import KyotoSlowDripDrawing from '../../assets/methods/kyoto-slow-drip.svg';
import LeverEspressoDrawing from '../../assets/methods/lever-espresso.svg';
import LungoDrawing from '../../assets/methods/lungo.svg';
import MokaPotDrawing from '../../assets/methods/moka-pot.svg';
import NeapolitanFlipPotDrawing from '../../assets/methods/neapolitan-flip-pot.svg';
import NelDripDrawing from '../../assets/methods/nel-drip.svg';
import OrigamiDrawing from '../../assets/methods/origami.svg';
import PercolatorDrawing from '../../assets/methods/percolator.svg';
import RistrettoDrawing from '../../assets/methods/ristretto.svg';
import SiphonDrawing from '../../assets/methods/siphon.svg';
import SouthIndianFilterKaapiDrawing from '../../assets/methods/south-indian-filter-kaapi.svg';
import TurkishCoffeeDrawing from '../../assets/methods/turkish-coffee.svg';
import V60Drawing from '../../assets/methods/v60.svg';
import VietnamesePhinDrawing from '../../assets/methods/vietnamese-phin.svg';

/** Maps a method id to its SVG component: a 64 x 64 viewBox, sized by `width` and `height` props. */
export const METHOD_DRAWINGS = {
  v60: V60Drawing,
  chemex: ChemexDrawing,
  'kalita-wave': KalitaWaveDrawing,
  origami: OrigamiDrawing,
  'nel-drip': NelDripDrawing,
  'vietnamese-phin': VietnamesePhinDrawing,
  'french-press': FrenchPressDrawing,
  aeropress: AeropressDrawing,
  'clever-dripper': CleverDripperDrawing,
  siphon: SiphonDrawing,
  cupping: CuppingDrawing,
  espresso: EspressoDrawing,
  ristretto: RistrettoDrawing,
  lungo: LungoDrawing,
  'lever-espresso': LeverEspressoDrawing,
  'moka-pot': MokaPotDrawing,
  'neapolitan-flip-pot': NeapolitanFlipPotDrawing,
  percolator: PercolatorDrawing,
  'cold-brew': ColdBrewDrawing,
  'kyoto-slow-drip': KyotoSlowDripDrawing,
  'japanese-iced': JapaneseIcedDrawing,
  'turkish-coffee': TurkishCoffeeDrawing,
  'ethiopian-jebena-buna': EthiopianJebenaBunaDrawing,
  'arabic-qahwa': ArabicQahwaDrawing,
  'south-indian-filter-kaapi': SouthIndianFilterKaapiDrawing,
};
