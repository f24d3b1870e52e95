import { render, screen } from '@testing-library/react-native';
import { Text } from '@/components/ui/text';
import { PALETTES, TYPE } from '@/components/ui/tokens';

test("a view's classes become the phone's own styles", () => {
  render(
    <Text size="title" tone="muted" className="px-4">
      Styled
    </Text>,
  );
  expect(screen.getByText('Styled')).toHaveStyle({
    fontSize: TYPE.title[0],
    lineHeight: TYPE.title[1],
    color: PALETTES.light.muted.toLowerCase(),
    paddingLeft: 16,
  });
});
