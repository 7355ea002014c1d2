"""The benchmark's peer. Packages the notes of the JSON file in argv and prints the milliseconds taken."""

import json
import sys
import time
from pathlib import Path

import genanki

request = json.loads(Path(sys.argv[1]).read_text(encoding="utf-8"))
start_seconds = time.perf_counter()

model = genanki.Model(
    1,
    "Peer",
    fields=[{"name": name} for name in request["notes"][0]],
    templates=[{"name": "Card", "qfmt": "{{Audio}}", "afmt": "{{Line}}"}],
)
deck = genanki.Deck(2, "Peer")
for fields in request["notes"]:
    deck.add_note(genanki.Note(model, list(fields.values())))
genanki.Package(deck, request["mediaPaths"]).write_to_file(request["outputPath"])

print((time.perf_counter() - start_seconds) * 1000)
