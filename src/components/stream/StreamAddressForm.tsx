import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { parseStreamAddress } from "@/src/domain/stream/streamAddress";

import Button from "../ui/Button";
import Card from "../ui/Card";
import TextField from "../ui/TextField";

type Props = { onPlay: (url: string) => void };

/** The address stays in the field after Play, so that a mistyped one can be corrected. */
const StreamAddressForm = ({ onPlay }: Props): ReactNode => {
  const [address, setAddress] = useState("");
  const [isInvalid, setIsInvalid] = useState(false);

  const changeAddress = (newAddress: string): void => {
    setAddress(newAddress);
    setIsInvalid(false);
  };

  const submitAddress = (): void => {
    const url = parseStreamAddress(address);
    if (url === null) return setIsInvalid(true);
    Keyboard.dismiss();
    onPlay(url);
  };

  return (
    <Card isPadded>
      <TextField
        label="Web address"
        placeholder="https://"
        value={address}
        error={isInvalid ? "Enter a valid http(s) address" : null}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        selectTextOnFocus
        onChangeText={changeAddress}
        onSubmitEditing={submitAddress}
      />
      <Button label="Play" icon="play-arrow" onPress={submitAddress} />
    </Card>
  );
};

export default StreamAddressForm;
