import { expect, it } from 'vitest';
import { productEvidence } from './evidence';
import { lookupCandidates, type Lookup } from './source';

const [UPC_E, EAN_8] = ['00012345000065', '00000001234565'];

function lookUpBothWays(...statuses: Lookup['status'][]) {
  return lookupCandidates([UPC_E, EAN_8], async (barcode) => {
    const status = statuses[barcode === UPC_E ? 0 : 1];
    const record = { barcode, productName: 'Puffs', brand: null, ingredientText: 'rice, sugar, salt' };
    return status === 'found' ? { status, record } : { status };
  });
}

it.each(['found', 'couldNotAsk', 'busy', 'badReply', 'noCatalogue'] as const)(
  'asks for the name when the other reading of eight digits gives %s',
  async (other) => {
    for (const lookup of [await lookUpBothWays('found', other), await lookUpBothWays(other, 'found')]) {
      expect(lookup).toMatchObject({ status: 'found', ambiguous: true });
    }
  },
);

it('trusts a record when the other reading is no product', async () => {
  const lookup = await lookUpBothWays('found', 'notFound');
  expect(productEvidence(UPC_E, lookup, { now: new Date() }).doubts).toEqual([]);
  expect(await lookUpBothWays('notFound', 'found')).toEqual({
    status: 'found',
    record: expect.objectContaining({ barcode: EAN_8 }),
  });
});

it('never says "not found" while one reading could not be asked about', async () => {
  expect(await lookUpBothWays('notFound', 'busy')).toEqual({ status: 'busy' });
  expect(await lookUpBothWays('busy', 'notFound')).toEqual({ status: 'busy' });
});
