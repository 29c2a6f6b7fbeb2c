import { CODE_LIFETIME_MINUTES } from './codeRepository.js';

const INSTRUCTION = 'Enter this code in the app to sign in or set a password.';
const VALIDITY = `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`;
const WARNING =
  'Didn’t ask for a code? You can ignore this e-mail. Never share your code with anyone.';

// Mail clients support tables and inline styles most reliably.
function renderHtml(code) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Your Litremark code</title>
</head>
<body style="margin:0;background:#FCFBF9">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#FCFBF9">
<tr><td align="center" style="padding:32px 20px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;font-family:'Reddit Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#111827">
<tr><td style="padding:0 4px 16px;font-size:20px;font-weight:800;color:#0E7490">Litremark</td></tr>
<tr><td style="padding:28px 24px;background:#FFFFFF;border:1px solid #E5E7EB;border-radius:24px">
<h1 style="margin:0 0 8px;font-size:24px;line-height:30px">Here’s your code</h1>
<p style="margin:0 0 20px;font-size:16px;line-height:24px;color:#5B6472">${INSTRUCTION}</p>
<p style="margin:0 0 20px;padding:18px 0 18px 8px;background:#E0F5FA;border-radius:16px;font-size:34px;line-height:40px;font-weight:800;letter-spacing:8px;text-align:center;color:#0E7490">${code}</p>
<p style="margin:0;font-size:15px;line-height:22px;color:#5B6472">${VALIDITY}</p>
</td></tr>
<tr><td style="padding:16px 4px 0;font-size:13px;line-height:19px;color:#5B6472">${WARNING}</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
`;
}

/**
 * @param {string} code Six digits.
 * @returns {{subject: string, text: string, html: string}}
 */
export function renderCodeMessage(code) {
  return {
    subject: `${code} is your Litremark code`,
    text: `Your Litremark code is ${code}\n\n${INSTRUCTION}\n${VALIDITY}\n\n${WARNING}\n`,
    html: renderHtml(code),
  };
}
