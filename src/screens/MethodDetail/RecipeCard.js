import { Card } from '../../components/Card.js';
import { FigureGrid } from '../../components/FigureGrid.js';
import {
  describeBloom,
  describeCoffee,
  describeGrind,
  describeRatio,
  describeTemperature,
  describeWater,
} from '../../domain/recipeLabels.js';
import { DoseEditor } from './DoseEditor.js';

export function RecipeCard({ method, recipe, onChangeDose }) {
  return (
    <Card testID="recipe-card">
      <FigureGrid
        figures={[
          describeCoffee(recipe),
          describeWater(recipe),
          describeRatio(recipe),
          describeGrind(recipe),
          describeTemperature(recipe),
          describeBloom(recipe),
        ]}
      />
      <DoseEditor method={method} dose={recipe} onChange={onChangeDose} />
    </Card>
  );
}
