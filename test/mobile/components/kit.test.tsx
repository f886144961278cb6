import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import {
  Card,
  Dropdown,
  FontScaleLimit,
  FormNumberField,
  Text,
} from '../../../mobile/src/components';
import { AppThemeProvider } from '../../../mobile/src/theme';

const renderThemed = (element) => render(element, { wrapper: AppThemeProvider });

test('compiles the theme to native styles', () => {
  renderThemed(
    <Card testID="card">
      <Text variant="title">Title</Text>
    </Card>,
  );
  expect(screen.getByTestId('card')).toHaveStyle({
    borderRadius: 22,
    borderWidth: 1,
    backgroundColor: '#FFFFFF',
  });
  expect(screen.getByText('Title')).toHaveStyle({
    fontFamily: 'Inter_800ExtraBold',
    fontSize: 24,
    lineHeight: 30,
  });
});

test('applies the lower of the font scale limits of a text style and of its container', () => {
  renderThemed(
    <>
      <Text variant="secondary">Content</Text>
      <FontScaleLimit>
        <Text variant="secondary">Footer</Text>
        <Text variant="title">Title</Text>
      </FontScaleLimit>
    </>,
  );
  expect(screen.getByText('Content')).toHaveProp('maxFontSizeMultiplier', 2);
  expect(screen.getByText('Footer')).toHaveProp('maxFontSizeMultiplier', 1.5);
  expect(screen.getByText('Title')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

test('shows and speaks the selected option of a dropdown', async () => {
  renderThemed(
    <Dropdown label="Volume" options={[{ label: 'High', value: 'high' }]} value="high" />,
  );
  expect(await screen.findByRole('button', { name: 'Volume: High' })).toHaveTextContent(/High/);
});

test.each([
  [' 045 ', 45],
  ['1 000', 1000],
  ['', null],
  ['4,5', '4,5'],
])('stores the number field text %j as %j', async (text, expected) => {
  const { result } = renderHook(() => useForm({ defaultValues: { delay: 30 } }));
  renderThemed(<FormNumberField control={result.current.control} name="delay" label="Delay" />);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Delay'), text));
  expect(result.current.getValues('delay')).toBe(expected);
});
