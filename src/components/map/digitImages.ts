import digit0 from '../../../assets/map/digit0.png';
import digit1 from '../../../assets/map/digit1.png';
import digit2 from '../../../assets/map/digit2.png';
import digit3 from '../../../assets/map/digit3.png';
import digit4 from '../../../assets/map/digit4.png';
import digit5 from '../../../assets/map/digit5.png';
import digit6 from '../../../assets/map/digit6.png';
import digit7 from '../../../assets/map/digit7.png';
import digit8 from '../../../assets/map/digit8.png';
import digit9 from '../../../assets/map/digit9.png';

/** The pictures that the count layers name. `npm run icons` draws them. */
export const DIGIT_IMAGES = {
  digit0,
  digit1,
  digit2,
  digit3,
  digit4,
  digit5,
  digit6,
  digit7,
  digit8,
  digit9,
};
