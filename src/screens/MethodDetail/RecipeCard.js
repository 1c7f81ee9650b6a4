import { Card } from '../../components/Card.js';
import { FigureGrid } from '../../components/FigureGrid.js';
import { listRecipeFigures } from '../../domain/recipeLabels.js';
import { DoseEditor } from './DoseEditor.js';

export function RecipeCard({ method, recipe, onChangeDose }) {
  return (
    <Card testID="recipe-card">
      <FigureGrid figures={listRecipeFigures(recipe)} />
      <DoseEditor method={method} dose={recipe} onChange={onChangeDose} />
    </Card>
  );
}
