//! The sockets connected to this instance, grouped by user.

use std::{
    collections::{HashMap, hash_map::Entry},
    sync::{Mutex, MutexGuard, PoisonError},
};

use axum::extract::ws::Utf8Bytes;
use tokio::sync::mpsc::{Receiver, Sender, channel};
use uuid::Uuid;

/// A socket that falls further behind is removed from its room.
const MAX_QUEUED_FRAMES: usize = 32;
/// One more socket removes the user's oldest.
const MAX_ROOM_SIZE: usize = 16;

#[derive(Default)]
pub struct RoomRegistry(Mutex<Rooms>);

#[derive(Default)]
struct Rooms {
    /// Whether this instance is receiving events.
    is_open: bool,
    members_by_user: HashMap<Uuid, Vec<Member>>,
}

/// Dropping a member closes its channel, which closes its socket.
struct Member {
    session_id: Uuid,
    sender: Sender<Utf8Bytes>,
}

impl RoomRegistry {
    pub fn is_open(&self) -> bool {
        self.lock_rooms().is_open
    }

    pub fn has_members(&self, user_id: Uuid) -> bool {
        self.lock_rooms().members_by_user.contains_key(&user_id)
    }

    pub(super) fn open_rooms(&self) {
        self.lock_rooms().is_open = true;
    }

    /// Removes every member, and admits none until [`Self::open_rooms`].
    pub(super) fn close_rooms(&self) {
        *self.lock_rooms() = Rooms::default();
    }

    pub(super) fn join_room(&self, user_id: Uuid, session_id: Uuid) -> Membership<'_> {
        let (sender, receiver) = channel(MAX_QUEUED_FRAMES);
        let mut rooms = self.lock_rooms();
        if rooms.is_open {
            let members = rooms.members_by_user.entry(user_id).or_default();
            if members.len() == MAX_ROOM_SIZE {
                members.remove(0);
            }
            members.push(Member { session_id, sender });
        }
        Membership { registry: self, user_id, receiver }
    }

    pub(super) fn send_frame(&self, user_id: Uuid, frame: Utf8Bytes) {
        self.retain_members(user_id, |member| member.sender.try_send(frame.clone()).is_ok());
    }

    pub(super) fn remove_session(&self, user_id: Uuid, session_id: Uuid) {
        self.retain_members(user_id, |member| member.session_id != session_id);
    }

    pub(super) fn remove_room(&self, user_id: Uuid) {
        self.lock_rooms().members_by_user.remove(&user_id);
    }

    fn retain_members(&self, user_id: Uuid, predicate: impl FnMut(&Member) -> bool) {
        if let Entry::Occupied(mut room) = self.lock_rooms().members_by_user.entry(user_id) {
            room.get_mut().retain(predicate);
            if room.get().is_empty() {
                room.remove();
            }
        }
    }

    fn lock_rooms(&self) -> MutexGuard<'_, Rooms> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// A socket's subscription to its user's room. Dropping it leaves the room.
pub struct Membership<'a> {
    registry: &'a RoomRegistry,
    user_id: Uuid,
    receiver: Receiver<Utf8Bytes>,
}

impl Membership<'_> {
    /// Returns `None` once the socket has been removed from the room.
    pub async fn receive_frame(&mut self) -> Option<Utf8Bytes> {
        self.receiver.recv().await
    }
}

impl Drop for Membership<'_> {
    fn drop(&mut self) {
        self.receiver.close();
        self.registry.retain_members(self.user_id, |member| !member.sender.is_closed());
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const USER_ID: Uuid = Uuid::from_u128(1);
    const SESSION_ID: Uuid = Uuid::from_u128(2);

    fn create_open_registry() -> RoomRegistry {
        let registry = RoomRegistry::default();
        registry.open_rooms();
        registry
    }

    #[test]
    fn room_is_deleted_with_its_last_member() {
        let registry = create_open_registry();

        drop(registry.join_room(USER_ID, SESSION_ID));

        assert!(!registry.has_members(USER_ID));
    }

    #[test]
    fn member_with_a_full_queue_is_removed() {
        let registry = create_open_registry();
        let membership = registry.join_room(USER_ID, SESSION_ID);

        for _ in 0..=MAX_QUEUED_FRAMES {
            registry.send_frame(USER_ID, "frame".into());
        }

        assert!(membership.receiver.is_closed());
    }

    #[test]
    fn joining_a_full_room_removes_only_its_oldest_member() {
        let registry = create_open_registry();

        let memberships: Vec<_> =
            (0..=MAX_ROOM_SIZE).map(|_| registry.join_room(USER_ID, SESSION_ID)).collect();

        let last_closed_index = memberships.iter().rposition(|entry| entry.receiver.is_closed());
        assert_eq!(last_closed_index, Some(0));
    }

    #[test]
    fn closed_registry_admits_no_member() {
        let registry = RoomRegistry::default();

        assert!(registry.join_room(USER_ID, SESSION_ID).receiver.is_closed());
    }
}
