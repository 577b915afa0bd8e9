// Package events signals changes to subscribers on every server instance.
//
// A topic is the id of a bazaar or a user. A signal has no payload: the subscriber reads the
// current state from PostgreSQL, so signals may be merged, repeated or reordered.
package events

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const publishQueueSize = 1024

// Broker connects the subscribers of this instance to the other instances through Redis pub/sub.
type Broker struct {
	redis        *redis.Client
	channel      string
	instanceID   string
	logger       *slog.Logger
	publishQueue chan uuid.UUID

	mutex              sync.Mutex
	subscribersByTopic map[uuid.UUID]map[chan struct{}]bool
}

// NewBroker returns a Broker for the instances that share namespace. Until Run is called, signals
// reach only this instance.
func NewBroker(redisClient *redis.Client, namespace string, logger *slog.Logger) *Broker {
	return &Broker{
		redis:              redisClient,
		channel:            namespace + ":events",
		instanceID:         uuid.NewString(),
		logger:             logger,
		publishQueue:       make(chan uuid.UUID, publishQueueSize),
		subscribersByTopic: map[uuid.UUID]map[chan struct{}]bool{},
	}
}

// Publish signals a topic without waiting for Redis.
func (b *Broker) Publish(topic uuid.UUID) {
	b.signalSubscribers(topic)
	select {
	case b.publishQueue <- topic:
	default:
	}
}

// Subscribe returns a channel that receives a value after any of topics is signaled.
func (b *Broker) Subscribe(topics ...uuid.UUID) (signals <-chan struct{}, unsubscribe func()) {
	subscriber := make(chan struct{}, 1)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, topic := range topics {
		if b.subscribersByTopic[topic] == nil {
			b.subscribersByTopic[topic] = map[chan struct{}]bool{}
		}
		b.subscribersByTopic[topic][subscriber] = true
	}
	return subscriber, func() { b.removeSubscriber(subscriber, topics) }
}

// Run exchanges signals with Redis until ctx is done. go-redis resubscribes after an outage.
func (b *Broker) Run(ctx context.Context) {
	subscription := b.redis.Subscribe(ctx, b.channel)
	defer subscription.Close()
	messages := subscription.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return
		case topic := <-b.publishQueue:
			b.sendToRedis(ctx, topic)
		case message := <-messages:
			b.receiveFromRedis(message)
		}
	}
}

func (b *Broker) sendToRedis(ctx context.Context, topic uuid.UUID) {
	err := b.redis.Publish(ctx, b.channel, b.instanceID+" "+topic.String()).Err()
	if err != nil && ctx.Err() == nil {
		b.logger.Warn("event did not reach other instances", "error", err)
	}
}

func (b *Broker) receiveFromRedis(received any) {
	switch message := received.(type) {
	case *redis.Message:
		senderID, topicText, _ := strings.Cut(message.Payload, " ")
		if topic, err := uuid.Parse(topicText); err == nil && senderID != b.instanceID {
			b.signalSubscribers(topic)
		}
	case *redis.Subscription:
		// Any topic may have been signaled while this instance was not subscribed.
		for _, topic := range b.listTopics() {
			b.signalSubscribers(topic)
		}
	}
}

func (b *Broker) listTopics() []uuid.UUID {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return slices.Collect(maps.Keys(b.subscribersByTopic))
}

func (b *Broker) signalSubscribers(topic uuid.UUID) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for subscriber := range b.subscribersByTopic[topic] {
		select {
		case subscriber <- struct{}{}:
		default:
		}
	}
}

func (b *Broker) removeSubscriber(subscriber chan struct{}, topics []uuid.UUID) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, topic := range topics {
		delete(b.subscribersByTopic[topic], subscriber)
		if len(b.subscribersByTopic[topic]) == 0 {
			delete(b.subscribersByTopic, topic)
		}
	}
}
