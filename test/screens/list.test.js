import {act, render, screen} from '@testing-library/react-native';
import {List, Text} from '~components/Common';
import {waitForIdle} from '../support/app';

const LAYOUT_EVENT = {nativeEvent: {layout: {width: 400, height: 100}}};

const buildList = names => (
  <List
    data={names}
    keyExtractor={name => name}
    renderItem={({item}) => <Text>{item}</Text>}
  />
);

const getLayoutHandler = element =>
  element.props.onLayout ?? getLayoutHandler(element.parent);

it.each([
  ['was removed', ['Ann']],
  ['moved to a lower index', ['Cal']],
])(
  'tolerates a late layout event from a row that %s',
  async (description, remainingNames) => {
    jest.useFakeTimers();
    render(buildList(['Ann', 'Bob', 'Cal']));
    await waitForIdle();
    const handleLayout = getLayoutHandler(screen.getByText('Cal'));

    screen.rerender(buildList(remainingNames));
    await waitForIdle();

    expect(() => act(() => handleLayout(LAYOUT_EVENT))).not.toThrow();
  },
);
