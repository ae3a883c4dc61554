import { STEEPNESS_CLASSES } from '@core/map/slopeClasses';
import { contrast } from '@testing/contrast';
import { themeColours } from '@ui/tokens';
import { inkOnSlope } from './inkOnSlope';

test.each(STEEPNESS_CLASSES)('an angle can be read on the colour of $fromDeg°', (steep) => {
  for (const colours of Object.values(themeColours)) {
    expect(contrast(colours[inkOnSlope(steep.fromDeg)], steep.colour)).toBeGreaterThan(4.5);
  }
});
