import { Icon, ListRow, type IconName } from "@/components/ui";
import { openExternalUrl } from "@/services/links/openExternalUrl";

interface ExternalLinkRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  url: string;
}

export function ExternalLinkRow({ url, ...rowProps }: ExternalLinkRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={<Icon name="open-outline" size={20} color="textMuted" />}
      onPress={() => openExternalUrl(url)}
    />
  );
}
