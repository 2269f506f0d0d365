import { movedBy } from '@ski-buddy/rules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { layOutPlot } from '../src/components/map/plotLayout';
import { RiderMap } from '../src/components/map/RiderMap';
import { mapbox } from '../src/services/mapbox';

jest.mock('../src/components/Icon', () => ({ Icon: () => null }));
jest.mock('../src/services/mapbox', () => {
  // Both native modules have this event, but the library's mock lacks it.
  require('react-native').NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';
  return { mapbox: require('@rnmapbox/maps') };
});

const origin = { lat: -44, lng: 179.99, name: 'you' };

const pinAt = (id, north, east = 0) => ({
  id,
  riders: 1,
  pin: { displayName: id, photos: [] },
  ...movedBy(origin, { north, east }),
});

const plot = (markers) => layOutPlot({ origin, markers, radius: 100, spotSize: 44 });

describe('the plain plot', () => {
  test('has north up and east to the right, across the date line', () => {
    const [north, east] = plot([pinAt('north', 1500), pinAt('east', 0, 1500)]).spots;
    expect([Math.round(north.x), Math.sign(north.y)]).toEqual([0, -1]);
    expect([Math.sign(east.x), Math.abs(Math.round(east.y))]).toEqual([1, 0]);
  });

  test('keeps its scale for a rider far away, who sits on the rim', () => {
    const near = [pinAt('near', 1500)];
    const { spots, farCount } = plot([...near, pinAt('far', -3_000_000)]);
    expect(spots[0]).toEqual(plot(near).spots[0]);
    expect(spots[1].y).toBeCloseTo(100);
    expect(farCount).toBe(1);
  });

  test('loses no pin of a crowd, and lets no two spots touch', () => {
    const pins = Array.from({ length: 900 }, (_, n) =>
      pinAt(String(n), (n % 30) * 400 - 6000, Math.floor(n / 30) * 400 - 6000),
    );
    const { spots } = plot(pins);
    expect(spots.flatMap((spot) => spot.markers)).toHaveLength(pins.length);
    const gaps = spots.flatMap((one, index) =>
      spots.slice(index + 1).map((other) => Math.hypot(one.x - other.x, one.y - other.y)),
    );
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(44);
  });
});

describe('with Mapbox', () => {
  const pins = [pinAt('Ana', 1500), pinAt('Ben', 1500), pinAt('Cat', -1500)];

  function show() {
    const onPick = jest.fn();
    render(<RiderMap origin={origin} markers={pins} onPick={onPick} />);
    const [frame] = screen.UNSAFE_getByType(mapbox.MapView).children;
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 340, height: 284 } } });
    return onPick;
  }

  test('a pressed pin or cluster gives its riders', async () => {
    const onPick = show();
    const source = screen.UNSAFE_getByType(mapbox.ShapeSource);
    const [ana, ben, cat] = source.props.shape.features;
    expect(cat.geometry.coordinates).toEqual([pins[2].lng, pins[2].lat]);
    await act(() => source.props.onPress({ features: [cat] }));
    expect(onPick).toHaveBeenLastCalledWith([pins[2]]);

    source.instance.getClusterLeaves = async () => ({ features: [ben, ana] });
    await act(() => source.props.onPress({ features: [{ properties: { point_count: 2 } }] }));
    expect(onPick).toHaveBeenLastCalledWith(pins.slice(0, 2));
  });

  test('one tile that fails leaves the map in place', () => {
    show();
    const { onDidFinishLoadingStyle, onMapLoadingError } = screen.UNSAFE_getByType(
      mapbox.MapView,
    ).props;
    act(() => void [onDidFinishLoadingStyle(), onMapLoadingError()]);
    expect(screen.queryByLabelText('Pin of Cat')).toBeNull();
  });

  test('the plain plot takes over for a while when the map cannot load', () => {
    jest.useFakeTimers();
    const onPick = show();
    expect(screen.queryByLabelText('Pin of Cat')).toBeNull();
    act(() => screen.UNSAFE_getByType(mapbox.MapView).props.onMapLoadingError());
    fireEvent.press(screen.getByLabelText('Pin of 2 riders'));
    expect(onPick).toHaveBeenCalledWith(pins.slice(0, 2));

    act(() => jest.advanceTimersByTime(30_000));
    expect(screen.queryByLabelText('Pin of Cat')).toBeNull();
  });
});
