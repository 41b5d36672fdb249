import { View } from 'react-native';

import { getPrintableSignatures } from '@/domain/signatures';
import { removeSignature, type Signer } from '@/domain/signing';
import type { Timesheet } from '@/domain/timesheet';
import { useCommit } from '@/hooks/useCommit';
import { useConfirm } from '@/hooks/useConfirm';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Signature } from '@/models/signature';
import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Section } from '../layouts/Section';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Text } from '../Text';
import { SIGNATURE_ASPECT_RATIO, SignatureDrawing } from './SignatureDrawing';

const SIGNERS: Signer[] = ['freelancer', 'customer'];

interface SignatureLineProps {
  signer: Signer;
  signature?: Signature;
  onSign: () => void;
  onRemove: () => unknown;
}

function SignatureLine({ signer, signature, onSign, onRemove }: SignatureLineProps) {
  const styles = useStyles();
  const { t, formatDate } = useLocalizer();
  return (
    <View style={styles.line}>
      {signature ? (
        <Row isSpread>
          <View
            accessible
            role="img"
            aria-label={t(`signing.signatureOf.${signer}`)}
            style={styles.drawing}
          >
            <SignatureDrawing path={signature.path} />
          </View>
          <IconButton
            icon="trash-can-outline"
            label={t(`signing.remove.${signer}`)}
            onPress={onRemove}
          />
        </Row>
      ) : (
        <Button
          isCompact
          variant="text"
          icon="draw-pen"
          label={t(`signing.sign.${signer}`)}
          onPress={onSign}
        />
      )}
      <View style={styles.caption}>
        <Text variant="small">
          {signature
            ? [t(`sheet.${signer}`), signature.signerName, formatDate(signature.signedOn)]
                .filter(Boolean)
                .join(' · ')
            : t(`sheet.${signer}Signature`)}
        </Text>
      </View>
    </View>
  );
}

export function SignatureArea({
  timesheet,
  onSign,
}: {
  timesheet: Timesheet;
  onSign: (signer: Signer) => void;
}) {
  const { t } = useLocalizer();
  const commit = useCommit();
  const confirm = useConfirm();
  const signatures = getPrintableSignatures(timesheet);

  async function requestRemoval(signer: Signer) {
    const isConfirmed = await confirm({
      title: t('signing.remove.title'),
      message: t('signing.remove.message'),
      confirmLabel: t('signing.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      await commit(
        (data) => removeSignature(data, timesheet.sheet, signer),
        t('signing.remove.done'),
      );
  }

  return (
    <Section title={t('signing.sectionTitle')}>
      <Card>
        {signatures.hasOutdatedSignature && (
          <Notice tone="warning" message={t('signing.outdated')} />
        )}
        <Text variant="secondary">{t('sheet.confirmation')}</Text>
        {SIGNERS.map((signer) => (
          <SignatureLine
            key={signer}
            signer={signer}
            signature={signatures[signer]}
            onSign={() => onSign(signer)}
            onRemove={() => requestRemoval(signer)}
          />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyleHook((palette) => ({
  line: { gap: spacing.xs },
  drawing: { height: 72, aspectRatio: SIGNATURE_ASPECT_RATIO },
  caption: { paddingTop: spacing.xs, borderTopWidth: 1, borderColor: palette.outline },
}));
