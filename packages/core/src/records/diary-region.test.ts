import { describe, expect, it } from 'vitest';
import { foodRegion, homeRegionOf, regionIncludesFibre } from '../text/region';
import { diaryRegion, joining } from './diary-region';

describe('the region', () => {
  it.each([
    ['GB', 'en', 'GB', false],
    ['CA', 'fr', 'CA', true],
    ['RE', 'en', 'FR', false],
    ['BE', 'fr', 'FR', false],
    ['IE', 'en', 'GB', false],
    [null, 'en', 'GB', false],
  ])('of a device in %s, in %s, gives the foods of %s', (country, language, foods, fibre) => {
    const home = homeRegionOf(country);
    expect([foodRegion(home, language), regionIncludesFibre(home)]).toEqual([foods, fibre]);
  });

  it('is that of the oldest person who has one that this app knows', () => {
    expect(diaryRegion([{}, { region: 'AU' }, { region: 'FR' }, { region: 'US' }])).toBe('FR');
    expect(diaryRegion([{}])).toBeNull();
  });

  it('comes with a backup into an empty diary, and is not changed by one', () => {
    expect(joining({ region: 'US' }, [])).toEqual({ region: 'US' });
    expect(joining({ region: 'US' }, [{ region: 'GB' }])).toEqual({ region: 'GB' });
  });
});
