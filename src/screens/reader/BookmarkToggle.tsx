import { uuid } from 'expo-modules-core';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toast';
import { useLanguage } from '../../language/LanguageProvider';
import { bookmarkAdded, selectBookmarkOn } from '../../state/bookmarks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useDeleteBookmark } from './useDeleteBookmark';

export function BookmarkToggle({ page }: { readonly page: number }): ReactElement {
  const { t } = useLanguage();
  const dispatch = useAppDispatch();
  const deleteBookmark = useDeleteBookmark();
  const bookmark = useAppSelector((state) => selectBookmarkOn(state, page));
  const add = (): void => {
    dispatch(bookmarkAdded({ id: uuid.v4(), page, label: '', createdAt: new Date().toISOString() }));
    showToast(t('quran.bookmarks.added', { page }));
  };
  return (
    <IconButton
      icon={bookmark ? 'bookmark' : 'bookmark-outline'}
      label={t(bookmark ? 'quran.bookmarks.remove' : 'quran.bookmarks.add')}
      testID="reader-bookmark"
      onPress={() => (bookmark ? deleteBookmark(bookmark) : add())}
    />
  );
}
