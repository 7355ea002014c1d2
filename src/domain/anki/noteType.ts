/** Anki matches an imported note type by its id, so the id and the fields must not change separately. */
export const NOTE_TYPE_ID = 1_798_761_600_000;
export const DECK_ID = 1_798_761_600_001;

export const NOTE_FIELD_NAMES = [
  "Line",
  "Translation",
  "Word",
  "Reading",
  "Meanings",
  "Audio",
  "Picture",
  "Source",
  "Language",
] as const;

export type NoteFields = Record<(typeof NOTE_FIELD_NAMES)[number], string>;

const FRONT_TEMPLATE = `{{#Audio}}{{Audio}}{{/Audio}}
{{^Audio}}<p class="line" lang="{{Language}}" dir="auto">{{Line}}</p>{{/Audio}}`;

const BACK_TEMPLATE = `{{Audio}}
<p class="line" lang="{{Language}}" dir="auto">{{Line}}</p>
<hr id="answer">
<p dir="auto">{{Translation}}</p>
{{#Word}}
<p lang="{{Language}}" dir="auto"><b>{{Word}}</b> {{Reading}}</p>
<p class="meanings" dir="auto">{{Meanings}}</p>
{{/Word}}
{{Picture}}
<p class="source" dir="auto">{{Source}}</p>`;

const CARD_CSS = `.card { font: 20px/1.4 system-ui, sans-serif; text-align: center; }
.line { font-size: 28px; }
.meanings { font-size: 16px; }
.source { font-size: 14px; opacity: 0.7; }
b { color: #a8431c; }
.nightMode b { color: #f5a47e; }
img { max-width: 100%; border-radius: 12px; }`;

/** `mod` is 0 so that an import never overwrites templates that the learner has edited in Anki. */
export const createNoteType = (): object => ({
  id: NOTE_TYPE_ID,
  name: "Cuewren line",
  type: 0,
  mod: 0,
  usn: 0,
  sortf: 0,
  did: DECK_ID,
  css: CARD_CSS,
  flds: NOTE_FIELD_NAMES.map((name, index) => ({
    name,
    ord: index,
    sticky: false,
    rtl: false,
    font: "Arial",
    size: 20,
  })),
  tmpls: [
    { name: "Listening", ord: 0, qfmt: FRONT_TEMPLATE, afmt: BACK_TEMPLATE },
  ],
});
