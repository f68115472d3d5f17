import fc from 'fast-check';

/** Checks `property` on seeded inputs. FUZZ_SEED and FUZZ_FACTOR select other and more inputs. */
export function assertProperty(property, runCount) {
  const seed = Number(process.env.FUZZ_SEED ?? 1);
  const numRuns = runCount * Number(process.env.FUZZ_FACTOR ?? 1);
  return fc.assert(property, { seed, numRuns });
}

const splitFragments = (text) => text.trim().split(/\s*¦\s*|\n\s*/);

// Control characters, halves of a surrogate pair, and letters whose case changes their length.
const UNUSUAL_FRAGMENTS = [
  ...['\0', '\t', '\n', '\r\n', '\u00A0', '\u200B', '\u202E', '\u2028', '\uFEFF', '\uFFFC'],
  ...['\uD83C', '\uDFAF', '🎯', 'e\u0301', 'İ', 'ß', 'ſ', '\u212A', '报告', 'x'.repeat(210)],
  ...splitFragments('constructor ¦ __proto__ ¦ hasOwnProperty ¦ $& ¦ % ¦ / ¦ \\ ¦ < ¦ & ¦ "'),
];

/** Text made of `fragments` and unusual characters, which reaches deeper than random bytes do. */
export function generateText(fragments, maxFragmentCount = 8) {
  const fragment = fc.oneof(
    { arbitrary: fc.constantFrom(...fragments), weight: 6 },
    fc.constantFrom(...UNUSUAL_FRAGMENTS),
    fc.nat().map(String)
  );
  return fc
    .array(fc.tuple(fragment, fc.constantFrom(' ', ' ', ' ', '')), {
      maxLength: maxFragmentCount,
      size: 'max',
    })
    .map((parts) => parts.flat().join(''));
}

export const quickAddText = generateText(
  splitFragments(`
    Call ¦ today ¦ tomorrow ¦ tonight ¦ friday ¦ next week ¦ next month ¦ eod ¦ eow ¦ noon ¦ midnight
    at ¦ by ¦ on ¦ in ¦ due ¦ the ¦ from now ¦ 3pm ¦ 24:00 ¦ 02:30 ¦ 31st ¦ feb 30 ¦ march 28 ¦ 9999
    2027-13-01 ¦ 0001-01-01 ¦ 31/12/2027 ¦ UTC+14 ¦ EST ¦ hours ¦ minutes ¦ days ¦ years ¦ in 0.001 min
    in 1.5 hours ¦ in 0 minutes ¦ in 99999999999 hours ¦ in half an hour ¦ every ¦ every! ¦ other ¦ daily
    every 0 days ¦ every 365 years ¦ every weekday ¦ every month on the 31st ¦ mondays ¦ after completion
    @kim ¦ @me ¦ @ ¦ # ¦ #legal ¦ #hasOwnProperty ¦ +launch ¦ + ¦ !1 ¦ !5 ¦ , ¦ . ¦ ; ¦ : ¦ -
  `)
);

export const notesText = generateText(
  [
    ...['\n\n', '\n- ', '\n1. ', '\n    ', '\n> ', '\n# ', '\n- [ ] ', '\n```', '\n---', '\n|-|-|'],
    ...splitFragments(`
      word ¦ * ¦ ** ¦ _ ¦ ~~ ¦ \` ¦ [ ¦ ] ¦ ( ¦ ) ¦ ! ¦ | ¦ > ¦ - ¦ [x] ¦ <b> ¦ <script> ¦ <!-- ¦ &amp;
      https://example.test ¦ www.example.test ¦ kim@example.test ¦ <javascript:run()> ¦ [a][b]
      [a](javascript:run()) ¦ [a](https://example.test) ¦ ![a](https://example.test) ¦ [b]: data:text
    `),
  ],
  30
);

const HTML_FRAGMENTS = splitFragments(`
  word ¦ <p> ¦ </p> ¦ <br> ¦ <ul><li> ¦ <ol start="x" type="I"><li> ¦ <table><tr><td> ¦ <pre> ¦ <!--
  <a href="https://example.test"> ¦ <at>Kim</at> ¦ <script> ¦ &nbsp; ¦ &#0; ¦ &#xD83C; ¦ &#x110000;
`);

export const chatText = fc
  .tuple(
    fc.constantFrom('add ', 'add ', 'done ', 'list ', 'link ', ''),
    fc.oneof(quickAddText, generateText([...HTML_FRAGMENTS, '@channel', '<!here>', '[a](b)']))
  )
  .map((parts) => parts.join(''));

const mailHeader = fc.oneof(
  generateText(['Invoice', '=?utf-8?B?8J+O?=', '=?x-unknown?Q?=FF?=', '=?utf-8?Q?=0A=85?=']).map(
    (subject) => `Subject: ${subject}`
  ),
  fc.constantFrom(
    ...splitFragments(`
      From: Kim <kim@example.test> ¦ From: <> ¦ From: Team:; ¦ Date: 31 Feb 99999 ¦ Message-ID: <
      Content-Type: text/html ¦ Content-Type: message/rfc822 ¦ Content-Type: image/png; name=""
      Content-Type: multipart/mixed; boundary=b ¦ Content-Type: multipart/mixed ¦ Content-Type: ;
      Content-Type: text/plain; charset=utf-16 ¦ Content-Type: text/plain; charset=x-unknown
      Content-Transfer-Encoding: base64 ¦ Content-Transfer-Encoding: quoted-printable
      Content-Disposition: attachment; filename*=utf-8''..%2F%ED%A0%BC%00
    `)
  )
);

const mailPart = fc
  .tuple(fc.array(mailHeader, { maxLength: 4 }), generateText([...HTML_FRAGMENTS, '=\r\n', '=F']))
  .map(([headers, body]) => [...headers, '', body].join('\r\n'));

export const rawMail = fc
  .array(mailPart, { minLength: 1, maxLength: 3 })
  .map((parts) => Buffer.from(parts.join('\r\n--b\r\n')));
