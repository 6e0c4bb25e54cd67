import type { ReactNode } from 'react';
import {
  AppText,
  Card,
  Header,
  Screen,
  ScrollBody,
  Section,
} from '@/components/ui';
import type { LegalDocument } from '@/lib/copy/legal';
import { navigateBack } from '@/lib/navigation';

export function LegalScreen({
  document,
}: {
  document: LegalDocument;
}): ReactNode {
  return (
    <Screen header={<Header title={document.title} onBack={navigateBack} />}>
      <ScrollBody>
        {document.sections.map(({ heading, body }) => (
          <Section key={heading} title={heading}>
            <Card>
              <AppText variant="compact">{body}</AppText>
            </Card>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
