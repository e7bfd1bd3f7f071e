import { localDay } from '@carb-diary/core/records/days';
import { Share } from 'react-native';
import { expectShown, open, startOnDevice, tap, type } from './steps';

test('a pasted menu is planned, sent as a message and confirmed', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await startOnDevice();
  await open('/plans');
  await tap('Paste a menu');
  await type('Menu', `${localDay(new Date())}\nOrganic rice*\n12 g carbs`);
  await tap('Read the menu');
  await expectShown('proposal', 'Rice');
  await tap('Looks right: plan 1 meal');
  await tap('Share as a message');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/Léa[^]*12\.0\sg \(if half: 6\.0\sg\)/),
  });

  await open('/diary');
  await tap('Eaten as planned');
  await expectShown('meal', 'Rice');
});
