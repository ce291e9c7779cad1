import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { isOpenableUrl } from './markdownParser';

interface MarkdownLinkProps {
  url: string;
  /** False when the link's text is its address. */
  hasLabel: boolean;
  children: ReactNode;
}

/** A link that may not be opened shows as plain text with its address. */
export function MarkdownLink({ url, hasLabel, children }: MarkdownLinkProps): ReactElement {
  const openUrl = useOpenUrl();
  if (!isOpenableUrl(url)) {
    return (
      <>
        {children}
        {hasLabel && url !== '' && ` (${url})`}
      </>
    );
  }

  // Android matches a URL's scheme by case.
  const normalizedUrl = url.replace(/^\w+/, (scheme) => scheme.toLowerCase());
  return (
    <NativeText role="link" className="font-semibold text-primary underline" onPress={() => openUrl(normalizedUrl)}>
      {children}
    </NativeText>
  );
}
