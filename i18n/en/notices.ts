export const notices = {
  title: 'Notices',
  detailTitle: 'Notice',
  latest: 'Latest notices',
  pinned: 'Pinned',
  unread: 'Unread',
  unreadCount: '{{count}} unread',
  tabWithUnread: 'Notices, {{count}} unread',
  postedAt: '{{date}} at {{time}}',
  moreColumns: 'Swipe the table for more',
  image: '[Picture: {{description}}]',
  imageWithoutDescription: '[Picture]',
  empty: { title: 'No notices right now', message: 'News and announcements from your estate will appear here.' },
} as const;
