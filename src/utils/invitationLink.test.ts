import { createInvitationLink, parseInvitationLink } from './invitationLink';

describe('parseInvitationLink', () => {
  it('reads the code of a link that the app created', () => {
    expect(parseInvitationLink(createInvitationLink('https://tagtill.example', 'K7QD-92MX'))).toBe(
      'K7QD-92MX',
    );
  });

  it('ignores a parameter that a mail client appends', () => {
    expect(parseInvitationLink('tagtill://join?code=K7QD-92MX&source=mail')).toBe('K7QD-92MX');
  });

  it.each(['0042017', 'tagtill://join?code=', 'https://example.org/?code=K7QD-92MX'])(
    'finds no code in %s',
    (text) => {
      expect(parseInvitationLink(text)).toBeNull();
    },
  );
});
