FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags=-s -o /tagtill ./cmd/tagtill

# The binary embeds its migrations, fonts, messages and time zones. The base image adds CA certificates.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /tagtill /tagtill
EXPOSE 8080
ENTRYPOINT ["/tagtill"]
