import { use, useEffect, useImperativeHandle, useRef } from "react";
import { useController } from "react-hook-form";
import { Keyboard, View, type TextInput } from "react-native";

import { TextField, type TextFieldProps } from "@/components/ui";

import { FormScrollContext } from "./FormScrollContext";

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  /** Counts the characters near this limit. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
}

const COUNTER_THRESHOLD = 0.8;

export function FormTextField({ name, characterLimit = Infinity, hint, ...props }: FormTextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState
  } = useController<Record<string, string>>({ name });
  const scrollToField = use(FormScrollContext);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      inputRef.current?.focus();
      scrollToField(containerRef.current);
    }
  }));

  // The keyboard shrinks the screen after the input took the focus, which can leave it under the footer.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (inputRef.current?.isFocused()) scrollToField(containerRef.current);
    });
    return () => subscription.remove();
  }, [scrollToField]);

  const counter = `${value.length} / ${characterLimit}`;
  const error = fieldState.error?.message;
  return (
    <View ref={containerRef} collapsable={false}>
      <TextField
        ref={inputRef}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        returnKeyType={props.multiline ? undefined : "done"}
        hint={value.length >= characterLimit * COUNTER_THRESHOLD ? counter : hint}
        error={error && value.length > characterLimit ? `${error} (${counter})` : error}
        {...props}
      />
    </View>
  );
}
