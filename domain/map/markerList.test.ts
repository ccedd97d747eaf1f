import {createMarkerList} from './markerList';

const markers = [
  {point: {lat: 47, lon: 8}, label: '1'},
  {point: {lat: 47.1, lon: 8.1}, label: '2'},
];

describe('createMarkerList', () => {
  it('is empty without a point and markers', () => {
    expect(createMarkerList().markers).toEqual([]);
  });

  it('selects the first marker without a point', () => {
    expect(createMarkerList({markers})).toEqual({markers, initialIndex: 0});
  });

  it('puts a separate point before the markers and selects it', () => {
    const final = {point: {lat: 46, lon: 7}, label: 'Final'};

    expect(createMarkerList({...final, markers})).toEqual({
      markers: [final, ...markers],
      initialIndex: 0,
    });
  });

  it('selects the marker that is already at the point', () => {
    expect(createMarkerList({point: {lat: 47.1, lon: 8.1}, markers})).toEqual({
      markers,
      initialIndex: 1,
    });
  });
});
