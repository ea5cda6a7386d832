import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import type { ToastAction } from "@/services/toast";
import { createStyles, floatingShadow, radius, spacing, touchTarget } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

function ToastBody({ type, text1, props, isVisible, hide }: ToastConfigParams<{ action?: ToastAction }>) {
  const styles = useStyles();
  const { action } = props;
  const isError = type === "error";
  const color = isError ? "onDanger" : "background";
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.toast, isError && styles.error]}>
      <Icon name={isError ? "alert-circle" : "checkmark-circle"} color={color} />
      <Text variant="bodyStrong" color={color} style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color={color} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastBody {...params} />,
  error: (params) => <ToastBody {...params} />
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + spacing.md} />;
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    ...floatingShadow,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    width: "92%",
    maxWidth: 480,
    minHeight: touchTarget.primary,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.text
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: "center", minHeight: touchTarget.secondary, minWidth: touchTarget.secondary },
  actionLabel: { textDecorationLine: "underline" }
}));
