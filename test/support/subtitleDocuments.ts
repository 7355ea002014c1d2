/** One small document in each format. Each has two cues, at 1-2 s and 3-4 s, with the same text. */
export const SUBTITLE_DOCUMENTS = {
  srt: "1\n00:00:01,000 --> 00:00:02,000\n<i>Sí</i>, claro\n\n2\n00:00:03,000 --> 00:00:04,000\n1989\n雨\n",
  vtt: "WEBVTT\n\nNOTE comment\n\n00:01.000 --> 00:02.000 line:0\n<v Ana><i>Sí</i>, claro\n\nsecond\n00:03.000 --> 00:04.000\n1989\n<ruby>雨<rt>あめ</rt></ruby>\n",
  lrc: "[offset:500]\n[00:01.50]<i>Sí</i>, claro\n[00:02.50]\n[00:03.500]1989<br>雨\n[00:04.50]\n",
  ass: "[Script Info]\n[V4+ Styles]\nFormat: Name, Italic\nStyle: Main,0\n[Events]\nFormat: Start, End, Style, Text\nDialogue: 0:00:01.00,0:00:02.00,Main,{\\i1}Sí{\\i0}, claro\nDialogue: 0:00:03.00,0:00:04.00,Main,1989\\N雨\n",
  ttml: '<?xml version="1.0"?>\n<tt ttp:frameRate="25">\n<body><div>\n<p begin="1s" dur="25f"><span tts:fontStyle="italic">Sí</span>, claro</p>\n<p begin="00:00:03.000" end="00:00:04:00">1989<br/>\n雨</p>\n</div></body></tt>\n',
  sami: "<SAMI>\n<BODY>\n<SYNC Start=1000><P Class=ES><i>Sí</i>, claro\n<SYNC Start=2000><P Class=ES>&nbsp;\n<SYNC Start=3000><P Class=ES>1989<br>\n雨\n<SYNC Start=4000><P Class=ES>&nbsp;\n</BODY></SAMI>\n",
  sbv: "0:00:01.000,0:00:02.000\n<i>Sí</i>, claro\n\n0:00:03.000,0:00:04.000\n1989\n雨\n",
  microDvd: "{1}{1}25\n{25}{50}{y:i}Sí, claro\n{75}{100}1989|雨\n",
};
