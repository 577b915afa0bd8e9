// Package tasks enqueues background work. A task only points at work that PostgreSQL records, and
// a cron entry enqueues unfinished work again, so a lost task delays work and loses none.
package tasks

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	// TypeDeliverMail has no payload.
	TypeDeliverMail = "mail:deliver"
	// TypeGenerateSettlements has a bazaar id in text form as its payload.
	TypeGenerateSettlements = "settlements:generate"

	bufferSize  = 256
	taskTimeout = 10 * time.Minute
)

// Queue hands tasks to asynq without making the caller wait for Redis.
type Queue struct {
	name   string
	client *asynq.Client
	logger *slog.Logger
	buffer chan *asynq.Task
}

// NewQueue returns a Queue that buffers tasks until Run is called.
func NewQueue(redisClient *redis.Client, name string, logger *slog.Logger) *Queue {
	return &Queue{
		name:   name,
		client: asynq.NewClientFromRedisClient(redisClient),
		logger: logger,
		buffer: make(chan *asynq.Task, bufferSize),
	}
}

// Name returns the name of the asynq queue.
func (q *Queue) Name() string {
	return q.name
}

// EnqueueMailDelivery requests that the due mail in the outbox is sent.
func (q *Queue) EnqueueMailDelivery() {
	q.bufferTask(asynq.NewTask(TypeDeliverMail, nil))
}

// EnqueueSettlementGeneration requests that a bazaar's automatic settlements are brought up to date.
func (q *Queue) EnqueueSettlementGeneration(bazaarID uuid.UUID) {
	q.bufferTask(asynq.NewTask(TypeGenerateSettlements, []byte(bazaarID.String())))
}

// Run moves buffered tasks to Redis until ctx is done.
func (q *Queue) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case task := <-q.buffer:
			_, err := q.client.EnqueueContext(ctx, task, asynq.Queue(q.name), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
			if err != nil && ctx.Err() == nil {
				q.logger.Warn("task was not enqueued", "type", task.Type(), "error", err)
			}
		}
	}
}

func (q *Queue) bufferTask(task *asynq.Task) {
	select {
	case q.buffer <- task:
	default:
	}
}
