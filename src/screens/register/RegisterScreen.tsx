import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { TabScreen } from '../../components';
import { CodeReader } from '../../components/scanning/CodeReader';
import { useCodeReader } from '../../components/scanning/useCodeReader';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRegister } from '../../hooks/useRegister';
import { useSettings } from '../../hooks/useSettings';
import { createStylesHook } from '../../theme';
import { NameSheet } from '../settings/components/NameSheet';
import { BlockedState } from './components/BlockedState';
import { CatalogNotice } from './components/CatalogNotice';
import { Checkout } from './components/Checkout';
import { HeaderActions } from './components/HeaderActions';
import { RefusalNotice } from './components/RefusalNotice';
import { SyncBanner } from './components/SyncBanner';
import { useCartInput } from './useCartInput';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation(['register', 'common', 'settings']);
  const navigation = useNavigation();
  const styles = useStyles();
  const { registerName, sellingBlock } = useRegister();
  const { updateSettings } = useSettings();
  const reader = useCodeReader();
  const cartInput = useCartInput();
  const nameSheet = useDisclosure();
  const noticesRef = useRef<ScrollView>(null);
  const canSell = sellingBlock === null;
  useKeepAwake(useIsFocused() && canSell);

  function openFindItem(): void {
    cartInput.dismissRefusal();
    navigation.navigate('FindItem');
  }

  return (
    <TabScreen
      title={t('common:destinations.Register')}
      subtitle={registerName}
      actions={
        <HeaderActions reader={reader} onFindItem={openFindItem} onRename={nameSheet.onOpen} />
      }
      isScrollable={false}
      hasPadding={false}
    >
      <View style={styles.body}>
        <ScrollView
          ref={noticesRef}
          onContentSizeChange={() => noticesRef.current?.scrollToEnd({ animated: false })}
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          style={styles.notices}
          contentContainerStyle={styles.noticesContent}
        >
          <SyncBanner />
          {canSell && <CatalogNotice />}
          {/* A blocked register keeps its scanner field, so that a scan is refused audibly. */}
          <CodeReader
            reader={reader}
            isCameraHidden={!canSell}
            submitLabel={t('addToCart')}
            isScannerPaused={nameSheet.isOpen}
            onCode={cartInput.addCode}
            onUnreadableScan={cartInput.refuseUnreadableScan}
          />
          <RefusalNotice cartInput={cartInput} />
        </ScrollView>
        {canSell ? (
          <Checkout
            reader={reader}
            cartInput={cartInput}
            onFindItem={openFindItem}
            onRename={nameSheet.onOpen}
          />
        ) : (
          <BlockedState reason={sellingBlock} />
        )}
      </View>
      <NameSheet
        isOpen={nameSheet.isOpen}
        label={t('settings:registerName.label')}
        hint={t('settings:registerName.hint')}
        initialName={registerName}
        onSave={(name) => {
          updateSettings({ registerName: name });
        }}
        onClose={nameSheet.onClose}
      />
    </TabScreen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  body: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.page },
  // On a small screen the notices scroll, so that they never push the total out of view. They
  // scroll to their end, where the camera and a refusal are.
  notices: { flexGrow: 0, marginTop: -spacing.md },
  // The padding also gives the scanner field's parent a height, which Android needs for the focus.
  noticesContent: { gap: spacing.sm, paddingTop: spacing.sm },
}));
