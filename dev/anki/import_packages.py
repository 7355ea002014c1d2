"""Imports the .apkg files in argv, in order, into a new Anki collection and prints it as JSON."""

import json
import sys
import tempfile
from hashlib import sha256
from pathlib import Path

from anki.collection import Collection, ImportAnkiPackageRequest


def describe_card(collection, card):
    return {
        "deck": collection.decks.name(card.did),
        "fields": dict(card.note().items()),
        "question": card.render_output().question_text,
        "answer": card.render_output().answer_text,
        "questionSounds": [tag.filename for tag in card.question_av_tags()],
        "answerSounds": [tag.filename for tag in card.answer_av_tags()],
    }


def describe_collection(collection):
    card_ids = collection.find_cards("", order="c.due")
    return {
        "cards": [describe_card(collection, collection.get_card(card_id)) for card_id in card_ids],
        "mediaHashes": {
            file.name: sha256(file.read_bytes()).hexdigest()
            for file in Path(collection.media.dir()).iterdir()
        },
        "missingMedia": list(collection.media.check().missing),
        "isIntact": collection.fix_integrity()[1],
    }


with tempfile.TemporaryDirectory() as directory:
    collection = Collection(str(Path(directory, "collection.anki2")))
    for package_path in sys.argv[1:]:
        collection.import_anki_package(ImportAnkiPackageRequest(package_path=package_path))
    print(json.dumps(describe_collection(collection)))
    collection.close()
