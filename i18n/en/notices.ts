export const notices = {
  title: 'Notices',
  detailTitle: 'Notice',
  latest: 'Latest notices',
  pinned: 'Pinned',
  unread: 'Unread',
  unreadCount: '{{badge}} unread',
  tabWithUnread: 'Notices, {{badge}} unread',
  postedAt: '{{date}} at {{time}}',
  moreColumns: 'Swipe the table for more',
  image: '[Picture: {{description}}]',
  imageWithoutDescription: '[Picture]',
  empty: { title: 'No notices right now', message: 'News from your estate will appear here.' },
} as const;
