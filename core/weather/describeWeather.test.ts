import { createFormatter } from '@core/format/formatter';
import type { UnitSystem } from '@core/format/units';

import { describeWeather, type TranslateWeather } from './describeWeather';
import type { StoryWeather, TypicalWeather } from './schema';

const typical: TypicalWeather = {
  tempC: 12.3,
  condition: 'cloudy',
  windKph: 17.2,
  attribution: 'Example climate data',
};

/** Translates a label to `source(value)` and a condition to its code. */
const translate: TranslateWeather = (key, values) =>
  values ? key.replace('.label', `(${values.value})`) : key.replace(/^.*conditions\./, '');

function buildContent(weather: Partial<StoryWeather>, units: UnitSystem = 'km') {
  const formatter = createFormatter('en-GB', units);
  return describeWeather({ recorded: null, typical, ...weather }, formatter, translate);
}

describe('text', () => {
  it('lists temperature, condition and wind under the typical label', () => {
    expect(buildContent({}).text).toBe('typical(12°) · Cloudy · 17\u00A0km/h');
  });

  it('uses °F and mph in miles mode', () => {
    expect(buildContent({}, 'mi').text).toBe('typical(54°F) · Cloudy · 11\u00A0mph');
  });

  it('prefers a recorded temperature, 0° included', () => {
    expect(buildContent({ recorded: { tempC: 0, condition: null } }).text).toBe(
      'recorded(0°) · typical(cloudy) · 17\u00A0km/h',
    );
  });

  it('prefers a recorded condition', () => {
    expect(buildContent({ recorded: { tempC: null, condition: 'fog' } }).text).toBe(
      'recorded(fog) · typical(12°) · 17\u00A0km/h',
    );
  });

  it('has no wind without typical values', () => {
    expect(buildContent({ recorded: { tempC: -6, condition: 'snow' }, typical: null }).text).toBe(
      'recorded(\u22126°) · Snow',
    );
  });

  it('has no sign for a temperature that rounds to zero', () => {
    expect(buildContent({ typical: { ...typical, tempC: -0.4 } }).text).toContain('(0°)');
  });
});

describe('icon', () => {
  it('follows the recorded condition', () => {
    expect(buildContent({ recorded: { tempC: null, condition: 'rain' } }).icon).toBe('cloud-rain');
  });

  it('is the moon for a typically clear night', () => {
    expect(buildContent({ typical: { ...typical, condition: 'clear' } }).icon).toBe('moon');
  });

  it('is a thermometer without any condition', () => {
    const content = buildContent({ recorded: { tempC: 20, condition: null }, typical: null });

    expect(content.icon).toBe('thermometer');
  });
});

describe('details', () => {
  it('explain each source in use', () => {
    expect(buildContent({ recorded: { tempC: 3, condition: null } }).explanations).toEqual([
      'recorded.explanation',
      'typical.explanation',
    ]);
  });

  it('have no attribution without typical values', () => {
    const content = buildContent({ recorded: { tempC: 3, condition: null }, typical: null });

    expect(content.attribution).toBeNull();
  });
});
