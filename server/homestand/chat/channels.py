"""The NOTIFY channels through which API processes learn of chat writes."""

# The payload is a message id.
MESSAGE_CREATED_CHANNEL = "message_created"
# The payload is a thread id.
THREAD_CREATED_CHANNEL = "thread_created"
# The payload is the id of a deleted user who had messages or threads.
AUTHOR_DELETED_CHANNEL = "message_author_deleted"
