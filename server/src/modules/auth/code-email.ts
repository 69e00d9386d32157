import type {MailMessage} from '../../mail/mailer.ts';

const SERIF_FONTS = "Georgia, 'Times New Roman', serif";
const SANS_SERIF_FONTS =
  "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const PILL_COLOURS = [
  '#E0426A',
  '#EE6F2D',
  '#E3A712',
  '#3E9B5C',
  '#139C9E',
  '#3777DB',
  '#6553D9',
  '#B444C4',
];

export type CodePurpose = 'signIn' | 'deletion';

interface EmailText {
  codeName: string;
  instruction: string;
  note: string;
}

function getEmailText(
  purpose: CodePurpose,
  lifetimeMinutes: number,
): EmailText {
  switch (purpose) {
    case 'signIn':
      return {
        codeName: 'sign-in code',
        instruction: `Enter it in Octavo within ${lifetimeMinutes} minutes. It works once, and it’s for you alone.`,
        note: 'Didn’t ask for a code? You can ignore this e-mail: nobody can sign in without it.',
      };
    case 'deletion':
      return {
        codeName: 'account deletion code',
        instruction: `Enter it on the deletion page within ${lifetimeMinutes} minutes to delete your account and everything in it. This can’t be undone.`,
        note: 'Didn’t ask to delete your account? You can ignore this e-mail: nothing is deleted without the code.',
      };
  }
}

// Mail clients need tables and inline styles.
function renderHtml(
  code: string,
  {codeName, instruction, note}: EmailText,
): string {
  const colourCells = PILL_COLOURS.map(
    colour => `<td height="6" bgcolor="${colour}"></td>`,
  ).join('');
  return `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>Your Octavo ${codeName}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page, .code { background: #15111F !important; }
      .card { background: #231D33 !important; }
      .text, .code { color: #F6F0E6 !important; }
      .note { color: #B3ABC4 !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; padding: 32px 16px; background: #FBF6EE;">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; text-align: center; font-family: ${SANS_SERIF_FONTS};">
    <tr>
      <td class="text" style="padding-bottom: 24px; color: #211A33; font: bold 30px ${SERIF_FONTS};">Octavo</td>
    </tr>
    <tr>
      <td class="card" style="padding: 32px 24px; border-radius: 24px; background: #FFFFFF;">
        <table role="presentation" align="center" width="168" cellpadding="0" cellspacing="3"><tr>${colourCells}</tr></table>
        <h1 class="text" style="margin: 20px 0; color: #211A33; font: 24px ${SERIF_FONTS};">Your ${codeName}</h1>
        <p class="code" style="margin: 0; padding: 18px 0 18px 8px; border-radius: 16px; background: #FFF6E3; color: #211A33; font-size: 36px; font-weight: bold; letter-spacing: 8px;">${code}</p>
        <p class="text" style="margin: 20px 0 0; color: #211A33; font-size: 16px; line-height: 24px;">${instruction}</p>
      </td>
    </tr>
    <tr>
      <td class="note" style="padding: 24px; color: #655D75; font-size: 14px; line-height: 20px;">${note}</td>
    </tr>
  </table>
</body>
</html>`;
}

export function composeCodeEmail(
  to: string,
  purpose: CodePurpose,
  code: string,
  lifetimeMinutes: number,
): MailMessage {
  const emailText = getEmailText(purpose, lifetimeMinutes);
  const {codeName, instruction, note} = emailText;
  return {
    to,
    subject: `${code} is your Octavo ${codeName}`,
    text: `Your Octavo ${codeName} is ${code}\n\n${instruction}\n\n${note}\n`,
    html: renderHtml(code, emailText),
  };
}
