package rooms

import (
	"fmt"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
)

// action is something that one participant does to another.
type action string

const (
	actionSetRole           action = "set the role of"
	actionMute              action = "mute"
	actionClearMute         action = "clear the mute of"
	actionRemove            action = "remove"
	actionDismissHand       action = "dismiss the hand of"
	actionDeleteChatMessage action = "delete a chat message of"
)

// checkPermission allows the host every action, a co-host all but clearing a mute, and nobody an
// action on the host.
func checkPermission(actorRole api.RoomRole, performed action, targetRole api.RoomRole) error {
	isActorAllowed := actorRole == api.RoomRoleHost || (actorRole == api.RoomRoleCohost && performed != actionClearMute)
	if !isActorAllowed || targetRole == api.RoomRoleHost {
		return apierror.Forbidden(fmt.Sprintf("a %s cannot %s a %s", actorRole, performed, targetRole))
	}
	return nil
}

// checkQueuePermission allows the host and co-hosts to read subjects and run call-ins.
func checkQueuePermission(actorRole api.RoomRole) error {
	if actorRole != api.RoomRoleHost && actorRole != api.RoomRoleCohost {
		return apierror.Forbidden(fmt.Sprintf("a %s cannot manage the hand queue", actorRole))
	}
	return nil
}
