"""The NOTIFY channels through which API processes learn of chat writes."""

# The payload is a message id.
MESSAGE_CREATED_CHANNEL = "message_created"
# The payload is the id of a deleted user who had messages.
AUTHOR_DELETED_CHANNEL = "message_author_deleted"
