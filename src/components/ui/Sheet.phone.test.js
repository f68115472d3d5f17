import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/support/phone/renderScreen';
import { MAX_FONT_SCALE } from '../../theme/FontScaleContext';
import { PinnedContent } from './PinnedContent';
import { Sheet } from './Sheet';
import { Text } from './Text';

test('a sheet that a bar opens does not inherit the bar’s font scale limit', async () => {
  await renderScreen(() => (
    <PinnedContent>
      <Sheet isVisible>
        <Text>Choose an owner</Text>
      </Sheet>
    </PinnedContent>
  ));

  expect(screen.getByText('Choose an owner')).toHaveProp('maxFontSizeMultiplier', MAX_FONT_SCALE);
});
