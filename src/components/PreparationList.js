import { joinUnits } from './joinUnits.js';
import { ListItem } from './ListItem.js';

export function PreparationList({ recipe }) {
  return recipe.preparation.map((text, index) => (
    <ListItem key={index}>{joinUnits(text)}</ListItem>
  ));
}
