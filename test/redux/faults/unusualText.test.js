import fc from 'fast-check';
import {buildCallUrl, buildEmailUrl, buildTextUrl} from '~domain/contactLinks';
import {isValidEmail} from '~domain/email';
import {MAX_LENGTH} from '~domain/limits';
import {normalizeWebsiteUrl} from '~domain/website';
import {addReminder, addTradies, replaceCollections} from '~redux/actions';
import {exportBackup, pickBackup, restoreBackup} from '~redux/thunks/backup';
import {
  assertAsyncProperty,
  assertProperty,
  collectionsArbitrary,
  createText,
} from '../../support/arbitraries';
import {
  buildReminderFields,
  buildTradieFields,
} from '../../support/store/records';
import {
  flushPromises,
  installFakeClock,
  launchApp,
  launchWithData,
} from '../../support/store/testApp';

installFakeClock();

const urlText = fc
  .array(
    fc.oneof(
      createText(20),
      fc.constantFrom('?cc=', '&body=', '#', '%0A', '/', '🔧', 'سباك'),
    ),
    {minLength: 1, maxLength: 3},
  )
  .map(parts => parts.join(''));

describe('emoji, right-to-left text and markup', () => {
  it('survive a restart in any field', () =>
    assertAsyncProperty(collectionsArbitrary, async collections => {
      const app = await launchWithData();
      await app.commitChange(replaceCollections(collections));

      expect((await launchApp(app)).getCollections()).toEqual(collections);
    }));

  it('survive a backup to another phone in any field', () =>
    assertAsyncProperty(collectionsArbitrary, async collections => {
      const source = await launchWithData(collections);
      const target = await launchWithData();

      const lastExportedAt = await source.dispatch(exportBackup('shareSheet'));
      target.backupFiles.textToPick = source.backupFiles.exportedFiles[0].text;
      await target.dispatch(restoreBackup(await target.dispatch(pickBackup())));

      expect((await launchApp(target)).getCollections()).toEqual({
        ...collections,
        settings: {
          ...collections.settings,
          lastExportedAt,
          hasSeenHibernationNotice: false,
        },
      });
    }));

  it('reach the notification service unchanged', () =>
    assertAsyncProperty(
      createText(MAX_LENGTH.name),
      createText(MAX_LENGTH.title),
      async (name, title) => {
        const app = await launchWithData();

        await app.commitChange(
          addTradies([{id: 'sam', ...buildTradieFields({name})}]),
        );
        await app.commitChange(
          addReminder({
            id: 'new',
            fields: buildReminderFields({title, tradieId: 'sam'}),
          }),
        );
        await flushPromises();

        expect(app.notifications.scheduled.get('new')).toMatchObject({
          title,
          body: expect.stringContaining(name),
        });
      },
    ));

  it('never reach a call or text link', () => {
    assertProperty(urlText, urlText, (prefix, suffix) => {
      const number = `${prefix}0400 000 111${suffix}`;

      expect(buildCallUrl(number)).toMatch(/^tel:\+?\d+$/);
      expect(buildTextUrl(number)).toMatch(/^sms:\+?\d+$/);
    });
  });

  it('stay inside the address of an email link', () => {
    const emails = urlText
      .map(text => `${text}@example.com`)
      .filter(isValidEmail);

    assertProperty(emails, email => {
      const {pathname} = new URL(buildEmailUrl(email));

      expect(decodeURIComponent(pathname)).toBe(email);
    });
  });

  it('never give a website a scheme other than http or https', () => {
    const prefixes = fc.constantFrom(
      '',
      'HTTP://',
      'data:',
      'intent://',
      'file:///',
      'tel:',
    );

    assertProperty(prefixes, urlText, (prefix, text) => {
      const url = normalizeWebsiteUrl(`${prefix}example.com/${text}`);

      expect([null, 'http:', 'https:']).toContain(url && new URL(url).protocol);
    });
  });
});
