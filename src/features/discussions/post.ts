import type { Member, Reply, Thread } from '../../shared/api/generated/api.schemas';
import { i18n } from '../../shared/i18n';

export type Post = Thread | Reply;

export function isThread(post: Post): post is Thread {
  return 'kind' in post;
}

/** `member` is null for a deleted account. */
export function getMemberName(member: Member | null): string {
  if (member === null) {
    return i18n.t('discussions.post.formerMember');
  }
  return member.displayName ?? i18n.t('discussions.post.staffMember');
}

export function getProfessionLabel(member: Member | null): string | undefined {
  return member?.profession ? i18n.t(`common.profession.${member.profession}`) : undefined;
}
